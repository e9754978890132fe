/** Returns the SVG path data of equal circles. Each item of `centers` is `[x, y]`. */
export function createCircles(radius: number, ...centers: [number, number][]): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(([x, y]) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`)
    .join('');
}
