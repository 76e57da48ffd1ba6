// Layouts that measure how the reader generalises. Do not adjust the rules to them; move a layout to tuningLayouts.ts first.
import {
  formatDate, renderBanner, renderCardBody, renderCode, renderGrid, renderLines, renderMrz, renderPill, renderSheet, renderSignature, renderTable,
  SANS, SERIF, WIDE,
} from './markup';

const CARD = {kind: 'id', width: 860, height: 540};
const LETTER = {kind: 'background', width: 816, height: 1056};

export const heldOutLayouts = {
  singleLineLicence: {...CARD, render: (c) => renderSheet(`${WIDE};font-size:24px;background:linear-gradient(#fff5e6,#dff0f0)`,
    `<div style="padding:20px 26px 0;color:#b45309;font-size:36px"><b>North Sample</b> &emsp; <span style="font-size:24px">OPERATOR LICENSE</span></div>${
      renderCardBody(`${renderCode('DL NO.', 'S530-441-87')}<br><b>${c.name.toUpperCase()}</b><br>77 PLACEHOLDER CT<br>${renderCode('DATE OF BIRTH', formatDate(c.birthDate))}<br>
      ${renderCode('ISSUED', formatDate(c.issued))}<br>${renderCode('EXPIRES', formatDate(c.expiry))}<br>${renderCode('EYES', 'BRO')} &emsp; ${renderCode('HGT', '5-10')}`)}`)},
  verticalIdCard: {...CARD, width: 560, height: 860, render: (c) => renderSheet(`${SANS};font-size:25px;background:#eaf3ff`,
    `${renderBanner('#1e3a8a', 'STATE OF SAMPLE<br>IDENTIFICATION CARD')}<div style="height:230px;width:190px;margin:20px auto;background:#bbb"></div>
    <div style="padding:0 30px">${renderLines({'Family name': c.family.toUpperCase(), 'Given names': c.given.toUpperCase(),
      'Birth date': formatDate(c.birthDate, 'MMM dd, yyyy'), 'Date issued': formatDate(c.issued, 'MMM dd, yyyy'), 'Valid thru': formatDate(c.expiry, 'MMM dd, yyyy')})}</div>`)},
  twoColumnPassport: {...CARD, height: 600, render: (c) => renderSheet(`${SERIF};font-size:25px;background:#f6efe9`, renderBanner('#4a1d2f', 'KINGDOM OF SAMPLE', 'PASSPORT')
  + renderCardBody(renderGrid(2, {Surname: c.family.toUpperCase(), 'Passport No.': 'L898902C3', Forenames: c.given.toUpperCase(), Nationality: 'SAMPLIAN',
    'Date of birth': formatDate(c.birthDate, 'dd MMM yy').toUpperCase(), 'Place of birth': 'ANYTOWN', 'Date of issue': formatDate(c.issued, 'dd MMM yy').toUpperCase(),
    'Date of expiry': formatDate(c.expiry, 'dd MMM yy').toUpperCase()})) + renderMrz(c))},
  columnReport: {...LETTER, width: 1056, height: 816, render: (c) => renderSheet(`${SANS};font-size:17px`, `${renderBanner('#0f766e', 'Placeholder Checks', 'Criminal Background Report')}
    <div style="padding:50px"><p>Prepared for: ${c.requester}</p><table style="width:100%;text-align:left;border-spacing:0 14px">
    <tr><th>Applicant</th><th>Date completed</th>${c.expiry ? '<th>Expiry</th>' : ''}<th>Overall result</th></tr>
    <tr><td>${c.name}</td><td>${formatDate(c.issued, 'yyyy/MM/dd')}</td>${c.expiry ? `<td>${formatDate(c.expiry, 'yyyy/MM/dd')}</td>` : ''}<td>${c.result}</td></tr></table>
    <p style="margin-top:90px">Reviewed by ${c.signer}</p></div>`)},
  agencyMemo: {...LETTER, render: (c) => renderSheet(`${SERIF};font-size:18px;padding:80px;line-height:1.4`, `<h2>Example Department of Public Safety</h2>
    ${renderLines({To: c.requester, From: c.signer, Re: `Criminal history check for ${c.name}`})}<p>A fingerprint-based search of state and federal files was performed on
    ${formatDate(c.issued, 'MMM. d, yyyy')}.</p><p>Final decision: <b>${c.result}</b></p>
    ${c.expiry ? `<p>This determination expires on ${formatDate(c.expiry, 'MMM. d, yyyy')}, after which a new search is required.</p>` : ''}`)},
  awardCertificate: {...LETTER, width: 1056, height: 816, render: (c) => renderSheet(`${WIDE};font-size:19px;padding:70px;text-align:center;border:22px solid #1e3a5f`,
    `<h1>Coach Background Check</h1><p>Presented to</p><h1 style="${SERIF};font-size:48px">${c.name}</h1><p>Screening outcome – ${c.result}</p>
    <p>${c.expiry ? `Valid from ${formatDate(c.issued)} to ${formatDate(c.expiry)}` : `Screened on ${formatDate(c.issued)}`}</p>
    <div style="margin-top:110px">${renderSignature(c.signer, 'Head of Safeguarding')}</div>`)},
  resultEmail: {...LETTER, width: 420, height: 820, isScreen: true, render: (c) => renderSheet(`${SANS};font-size:16px;padding:22px;line-height:1.4`,
    `<p>Inbox</p><h2>Your background check is ready</h2><p>Hello ${c.name},</p><p>Here is a summary of your screening.</p>${
      renderTable({Result: renderPill(c), 'Report date': formatDate(c.issued, 'MMMM d, yyyy'), 'Renew by': formatDate(c.expiry, 'MMMM d, yyyy'), 'Ordered by': c.requester})}`)},
  walletCard: {...LETTER, width: 860, height: 540, render: (c) => renderSheet(`${SANS};font-size:26px;background:#fffbea`, `${renderBanner('#92400e', 'Fingerprint Clearance Card')}
    <div style="padding:30px">${renderGrid(2, {Cardholder: c.name, 'Card number': '2A00419', Eligibility: c.result, 'Issue date': formatDate(c.issued, 'MM-dd-yyyy'),
      'Expire date': formatDate(c.expiry, 'MM-dd-yyyy'), 'Issuing officer': c.signer})}</div>`)},
  staffBadge: {...CARD, isWrongKind: true, render: (c) => renderSheet(`${SANS};font-size:27px`, renderBanner('#166534', 'Anytown Soccer Club', 'COACH PASS')
  + renderCardBody(renderLines({Name: c.name, 'Date of birth': formatDate(c.birthDate), License: 'Grassroots', 'Valid until': formatDate(c.expiry)})))},
  safetyTraining: {...LETTER, isWrongKind: true, render: (c) => renderSheet(`${SERIF};font-size:20px;padding:80px;text-align:center`,
    `<h1>Certificate of Completion</h1><p>This certifies that</p><h1>${c.name}</h1><p>has passed Abuse Prevention Training, which covers reporting duties and background checks.</p>
    ${renderLines({Result: 'Pass', Completed: formatDate(c.issued), Expires: formatDate(c.expiry)})}`)},
};
