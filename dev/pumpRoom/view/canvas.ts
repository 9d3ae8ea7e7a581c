/** `willReadFrequently` keeps the canvas on the CPU, which is faster than a software GPU. */
export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  const context = canvas.getContext('2d', { willReadFrequently: true })
  if (!context) throw new Error(`Cannot create a 2D canvas context of ${width}x${height} pixels`)
  return context
}

export function traceCircle(x: number, y: number, radius: number): Path2D {
  const path = new Path2D()
  path.arc(x, y, radius, 0, 2 * Math.PI)
  return path
}
