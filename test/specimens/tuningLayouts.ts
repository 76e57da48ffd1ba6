// Layouts that the reader's rules may be adjusted to. All issuers are fictional.
import {
  formatDate, MONO, renderBanner, renderCardBody, renderCode, renderGrid, renderLines, renderMrz, renderPill, renderSheet, renderSignature, renderTable,
  SANS, SERIF, WIDE,
} from './markup';

const CARD = {kind: 'id', width: 860, height: 540};
const LETTER = {kind: 'background', width: 816, height: 1056};
const PHONE = {kind: 'background', width: 400, height: 820, isScreen: true};

export const tuningLayouts = {
  numberedLicence: {...CARD, render: (c) => renderSheet(`${SANS};font-size:27px;background:linear-gradient(120deg,#e8f1fb,#f7e9dd)`,
    renderBanner('#7a1420', 'Examplia USA', 'DRIVER LICENSE') + renderCardBody(`${renderCode('4d. DL:', '48219930')} &emsp;&emsp; ${renderCode('9. Class:', 'C')}<br>
      ${renderCode('3. DOB:', formatDate(c.birthDate))} &emsp; ${renderCode('4b. Exp:', formatDate(c.expiry))}<br>${renderCode('4a. Iss:', formatDate(c.issued))}<br>
      ${renderCode('1.', c.family.toUpperCase())}<br>${renderCode('2.', c.given.toUpperCase())}<br>${renderCode('8.', '12 UNIVERSITY AVE')}<br>ANYTOWN, EX 00000`))},
  unlabelledLicence: {...CARD, render: (c) => renderSheet(`${SANS};font-size:27px;background:repeating-radial-gradient(circle at 70% 60%,#f2f6ee 0 9px,#d5e3cf 10px 11px)`,
    `<div style="${SERIF};font-size:44px;padding:18px 26px 0;color:#124">NEW EXAMPLE STATE<br><span style="${SANS};font-size:26px">DRIVER'S LICENSE</span></div>${
      renderCardBody(`${renderCode('ID', '123 456 789')}<br><b>${c.family.toUpperCase()}<br>${c.given.toUpperCase()}</b><br>9 SAMPLE ROAD<br>
      ${renderCode('DOB', formatDate(c.birthDate))}<br>${renderCode('Issued', formatDate(c.issued))} &emsp; ${renderCode('Expires', formatDate(c.expiry))}`)}`)},
  gridIdCard: {...CARD, render: (c) => renderSheet(`${WIDE};font-size:23px;background:#fdf6e3`, renderBanner('#0b5d4b', 'Commonwealth of Sample', 'ID CARD')
  + renderCardBody(renderGrid(2, {'Last name': c.family, 'First name': c.given, 'Date of birth': formatDate(c.birthDate, 'MM-dd-yyyy'), Sex: 'X',
    'Issue date': formatDate(c.issued, 'MM-dd-yyyy'), 'Expiration date': formatDate(c.expiry, 'MM-dd-yyyy')})))},
  trilingualPassport: {...CARD, height: 640, render: (c) => renderSheet(`${SANS};font-size:22px;background:#eef0f7`,
    `<div style="padding:18px 26px 0;font-size:26px"><b>PASSPORT / PASSEPORT</b> &emsp;&emsp; UNITED STATES OF EXAMPLE</div>${renderCardBody(renderGrid(1, {
      'Surname / Nom / Apellidos': c.family.toUpperCase(), 'Given Names / Prénoms / Nombres': c.given.toUpperCase(),
      'Date of birth / Date de naissance / Fecha de nacimiento': formatDate(c.birthDate, 'dd MMM yyyy'),
      'Date of issue / Date de délivrance / Fecha de expedición': formatDate(c.issued, 'dd MMM yyyy'),
      'Date of expiration / Date d’expiration / Fecha de caducidad': formatDate(c.expiry, 'dd MMM yyyy')}))}${renderMrz(c)}`)},
  searchReport: {...LETTER, render: (c) => renderSheet(`${SANS};font-size:16px;padding:56px`, `<h1>Background Screening Report</h1>
    ${renderGrid(3, {'Candidate name': c.name, 'Ordered by': c.requester, 'Report status': renderPill(c), 'Order date': formatDate(c.ordered, 'MMM d, yyyy'),
      'Completed on': formatDate(c.issued, 'MMM d, yyyy'), 'Valid until': formatDate(c.expiry, 'MMM d, yyyy')})}<h3 style="margin-top:40px">Search results</h3>
    ${renderTable({Search: 'Result', 'SSN trace': 'Complete', 'Sex offender registry': 'Clear', 'Global watchlist': 'Clear'})}
    <p style="font-size:12px;margin-top:60px">If a record is found, the candidate may dispute it before any adverse action is taken. SPECIMEN</p>`)},
  proseLetter: {...LETTER, render: (c) => renderSheet(`${SERIF};font-size:18px;padding:80px;line-height:1.45`, `<h2>Sample Screening Partners</h2>
    <p>${formatDate(c.issued, 'MMMM d, yyyy')}</p><p>Dear ${c.requester},</p><p>At your request we conducted a criminal background check on ${c.name}.
    The check was completed on ${formatDate(c.issued, 'MMMM do, yyyy')} and the result was ${c.result}.
    ${c.expiry ? `This letter remains valid until ${formatDate(c.expiry, 'MMMM do, yyyy')}.` : ''}</p><p>Sincerely,</p><p>${c.signer}<br>Compliance Manager</p>`)},
  captionedCertificate: {...LETTER, width: 1056, height: 816, render: (c) => renderSheet(`${SERIF};font-size:21px;padding:70px;text-align:center;border:14px double #864`,
    `<h1>Certificate of Background Clearance</h1><p>THIS IS TO CERTIFY THAT</p><h1><i>${c.name}</i></h1><p>has completed a national criminal records search.</p>
    <p>Determination: <b>${c.result.toUpperCase()}</b></p><div style="display:flex;justify-content:space-between;align-items:end;margin-top:120px">
    <div>${formatDate(c.issued, 'd MMMM yyyy')}<hr><small>Date of issue</small></div>${renderSignature(c.signer, 'Registrar')}
    ${c.expiry ? `<div>${formatDate(c.expiry, 'd MMMM yyyy')}<hr><small>Expiration date</small></div>` : ''}</div>`)},
  sectionedForm: {...LETTER, render: (c) => renderSheet(`${SANS};font-size:16px;padding:60px`, `<h2>State Police Criminal History Record Check</h2>
    <h3>Requester information</h3>${renderTable({Name: c.requester, Organization: 'Anytown Youth League'}, 'border:1px solid #444')}<h3>Subject information</h3>
    ${renderTable({'Last Name': c.family, 'First Name': c.given, DOB: formatDate(c.birthDate, 'M/d/yyyy')}, 'border:1px solid #444')}<h3>Findings</h3>
    ${renderTable({Outcome: c.result, 'Date of search': formatDate(c.issued, 'M/d/yyyy'), 'Renewal due': formatDate(c.expiry, 'M/d/yyyy')}, 'border:1px solid #444')}`)},
  typedPrintout: {...LETTER, render: (c) => renderSheet(`${MONO};font-size:16px;padding:70px`, `<p>VOLUNTEER BACKGROUND CHECK SUMMARY</p>${renderLines({
    PRINTED: formatDate(c.today, 'yyyy-MM-dd'), REQUESTOR: c.requester.toUpperCase(), VOLUNTEER: `${c.family}, ${c.given}`.toUpperCase(), STATUS: 'COMPLETE',
    ADJUDICATION: c.result.toUpperCase(), 'REPORT DATE': formatDate(c.issued, 'dd-MMM-yyyy'), 'EXP DATE': formatDate(c.expiry, 'dd-MMM-yyyy')})}`)},
  darkApp: {...PHONE, render: (c) => renderSheet(`${SANS};font-size:18px;padding:24px;background:#14161c;color:#f2f2f2`, `<p>9:41</p><h2>Background check</h2>${
    renderGrid(1, {'Full name': c.name, 'Screening result': renderPill(c), 'Last checked': formatDate(c.issued, 'MMM d, yyyy'),
      'Expires on': formatDate(c.expiry, 'MMM d, yyyy'), 'Requested by': c.requester}, '#a9adb8')}`)},
  profileApp: {...PHONE, render: (c) => renderSheet(`${SANS};font-size:16px;text-align:center;background:#f3f4f6`, `${renderBanner('#5b21b6', 'SampleSafe')}
    <h2 style="margin-top:50px">${c.name}</h2><p>${renderPill(c)}</p><p>Youth sports background screening</p><div style="margin:30px 16px;background:#fff;text-align:left">${
      renderTable({Completed: formatDate(c.issued, 'MM/dd/yy'), 'Good through': formatDate(c.expiry, 'MM/dd/yy'), 'League contact': c.requester})}</div>`)},
  studentCard: {...CARD, isWrongKind: true, render: (c) => renderSheet(`${SANS};font-size:27px`, renderBanner('#036', 'Example State University')
  + renderCardBody(`<b>STUDENT IDENTIFICATION CARD</b>${renderLines({Name: c.name, DOB: formatDate(c.birthDate), Expires: formatDate(c.expiry)})}`))},
  orderReceipt: {...LETTER, isWrongKind: true, render: (c) => renderSheet(`${SANS};font-size:17px;padding:60px`, `<h1>Receipt</h1>${
    renderTable({Name: c.name, Item: 'Background check', Status: 'Approved', Completed: formatDate(c.issued), Total: '$29.00'})}`)},
};
