// HTML helpers for specimen layouts. A layout is `{kind, width, height, render(content)}`; see createContent.ts for `content`.
import {TZDate} from '@date-fns/tz';
import {format} from 'date-fns/format';

export const SANS = 'font-family:Liberation Sans';
export const SERIF = 'font-family:Liberation Serif';
export const WIDE = 'font-family:DejaVu Sans';
export const MONO = 'font-family:DejaVu Sans Mono';

export const formatDate = (date, pattern = 'MM/dd/yyyy') => date && format(new TZDate(date, 'UTC'), pattern);

const listFilled = (fields) => Object.entries(fields).filter(([, value]) => value);

export const renderSheet = (style, body) => `<div style="height:100%;box-sizing:border-box;overflow:hidden;background:#fff;${style}">${body}</div>`;

export const renderBanner = (color, left, right = '') =>
  `<div style="background:${color};color:#fff;padding:18px 26px;font-size:1.35em;font-weight:bold;display:flex;justify-content:space-between">
    <span>${left}</span><span>${right}</span></div>`;

export const renderTable = (fields, cellStyle = 'border-bottom:1px solid #ccc') => `<table style="width:100%;border-collapse:collapse">${
  listFilled(fields).map(([label, value]) => `<tr><td style="padding:9px;width:38%;color:#555;${cellStyle}">${label}</td>
    <td style="padding:9px;${cellStyle}"><b>${value}</b></td></tr>`).join('')}</table>`;

/** Each label sits above its value. */
export const renderGrid = (columnCount, fields, labelColor = '#666') => `<div style="display:grid;gap:16px 24px;grid-template-columns:repeat(${columnCount},1fr)">${
  listFilled(fields).map(([label, value]) => `<div><div style="font-size:.72em;color:${labelColor};margin-bottom:4px">${label}</div><b>${value}</b></div>`).join('')}</div>`;

export const renderLines = (fields) => listFilled(fields).map(([label, value]) => `<div style="margin:9px 0">${label}: <b>${value}</b></div>`).join('');

export const renderPill = ({result, isPassing}) =>
  `<span style="display:inline-block;background:${isPassing ? '#1b7f45' : '#c2410c'};color:#fff;border-radius:99px;padding:6px 18px;font-weight:bold">${result}</span>`;

export const renderSignature = (name, title) => `<div style="border-top:1px solid #333;padding-top:6px;width:230px">${name}<br><small>${title}</small></div>`;

export const renderCode = (code, value) => `<span style="font-size:.6em;color:#245">${code}</span> <b>${value}</b>`;

export const renderCardBody = (body) => `<div style="display:flex;gap:30px;padding:24px">
  <div style="flex:0 0 190px"><div style="height:240px;background:radial-gradient(circle at 50% 38%,#777 24%,#ccc 25%)"></div><b style="color:#b11">SPECIMEN</b></div>
  <div style="flex:1;line-height:1.5">${body}</div></div>`;

const calculateCheckDigit = (text) => [...text].reduce((sum, character, index) => sum + parseInt(character, 36) * [7, 3, 1][index % 3], 0) % 10;

export function renderMrz({family, given, birthDate, expiry}) {
  const withCheckDigit = (text) => text + calculateCheckDigit(text);
  const lines = [
    `P<UTO${family}<<${given}`.normalize('NFD').toUpperCase().replace(/[ -]/g, '<').replace(/[^A-Z<]/g, ''),
    `${withCheckDigit('L898902C3')}UTO${withCheckDigit(formatDate(birthDate, 'yyMMdd'))}F${withCheckDigit(formatDate(expiry, 'yyMMdd'))}`,
  ];
  return `<div style="${MONO};font-size:29px;padding:0 30px">${lines.map((line) => line.padEnd(44, '<').replaceAll('<', '&lt;')).join('<br>')}</div>`;
}
