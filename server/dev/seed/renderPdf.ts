function escapePdfString(text: string): string {
  return text.replace(/[\\()]/g, '\\$&');
}

/** Writes a one-page A4 document. `heading` and `lines` must be ASCII, the range of its built-in font. */
export function renderPdf(heading: string, lines: string[]): Buffer {
  const pageContent = [
    '0.75 0.09 0.36 rg 0 722 595 120 re f',
    `BT 1 g /F1 28 Tf 56 766 Td (${escapePdfString(heading)}) Tj ET`,
    'BT 0.15 g /F1 13 Tf 28 TL 56 690 Td',
    ...lines.map((line) => `(${escapePdfString(line)}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
