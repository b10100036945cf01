// A made-up registrar's table, and the ways to write one as a file.
import { strToU8, zipSync } from 'fflate';

export const TABLE = [
  '学年学期|课程代码|课程名称|开课类型|开课学院|学分|任课教师|上课时间|上课地点',
  '2026-2027-1|AR101|中国园林艺术|公选课(艺术)|建筑学院|2|林望舒|星期三第10-11节{1-4周}|文楼101',
  '2026-2027-1|AR101|中国园林艺术|公选课(艺术)|建筑学院|2|沈知秋,林望舒|星期四第3-4节{1-5周(单)}|文楼102',
  '2026-2027-1|AS110|天文学导论|公选课(科学)|物理学院|1.5|顾星河|另行通知，约第3次|',
  '2026-2027-1|MA201|概率论与数理统计|主修课程|数学学院|3|何以宁||',
].map((line) => line.split('|'));

export const [HEADER] = TABLE;

export function delimited(rows, delimiter = ',', lineEnd = '\n') {
  const quote = (cell) => (/["\n]/.test(cell) || cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell);
  return rows.map((cells) => cells.map(quote).join(delimiter) + lineEnd).join('');
}

export const csvOf = (rows) => Buffer.from(delimited(rows));

export const recordsOf = ([header, ...rows]) =>
  rows.map((cells) => Object.fromEntries(header.map((heading, index) => [heading, cells[index]])));

/** A number is a number cell, and `{ time }` is that fraction of a day, formatted as a time. */
function cellXml(cell, address) {
  if (cell === '') return '';
  if (typeof cell !== 'string') return `<c r="${address}" s="${cell.time ? 1 : 0}"><v>${cell.time ?? cell}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;

/** `sheets` maps each sheet's name to its rows, to their XML, or to null for a chart. `merges` are the first sheet's: `A1:A2`. */
export function workbookOf(sheets, merges = []) {
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write) =>
    Object.keys(sheets)
      .map((name, index) => write(index + 1, name))
      .join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${types}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n, name) => `<Relationship Id="rId${n}" Type="${types}/${sheets[name] ? 'worksheet' : 'chartsheet'}" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="styles" Type="${types}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/></cellXfs></styleSheet>',
  };
  Object.values(sheets).forEach((rows, index) => {
    if (!rows) return;
    const data = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    const merged =
      index > 0 ? '' : `<mergeCells>${merges.map((ref) => `<mergeCell ref="${ref}"/>`).join('')}</mergeCells>`;
    parts[`xl/worksheets/sheet${index + 1}.xml`] = `<worksheet><sheetData>${data}</sheetData>${merged}</worksheet>`;
  });
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))));
}
