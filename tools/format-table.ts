/** Returns a Markdown table. The first row is its heading. */
export function formatTable([heading = [], ...rows]: (string | number)[][]): string {
  return [heading, heading.map(() => '---'), ...rows]
    .map((row) => `| ${row.join(' | ')} |`)
    .join('\n');
}
