/** A circle as path data, so that one native view can draw a whole picture. */
export function circlePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** The interlaced border of a banknote's medallion, centred on the origin. */
export function rosette(radius: number, depth: number, lobes: number, strands: number): string {
  const point = (distance: number, angle: number): string =>
    `${(distance * Math.cos(angle)).toFixed(1)} ${(distance * Math.sin(angle)).toFixed(1)}`;
  const step = Math.PI / lobes;
  let path = '';
  for (let strand = 0; strand < strands; strand++) {
    const start = (2 * step * strand) / strands;
    path += `M${point(radius, start)}`;
    for (let half = 0; half < 2 * lobes; half++) {
      const swing = half % 2 ? -2 * depth : 2 * depth;
      path += `Q${point(radius + swing, start + (half + 0.5) * step)} ${point(radius, start + (half + 1) * step)}`;
    }
  }
  return path;
}
