import { splitAlpha } from '@orbquill/orb'
import type { Drawing, GradientStop, Paint, Shape } from '@orbquill/orb'

function formatStop({ offset, color }: GradientStop): string {
  const { opaqueColor, opacity } = splitAlpha(color)
  return `<stop offset="${offset}" stop-color="${opaqueColor}" stop-opacity="${opacity}"/>`
}

function formatPaint(
  paint: Paint | undefined,
  id: string
): { definition: string; value: string } {
  if (paint === undefined) return { definition: '', value: 'none' }
  if (paint.type === 'solid') return { definition: '', value: paint.color }

  const tagName = `${paint.type}Gradient`
  const geometry =
    paint.type === 'linear'
      ? `x1="${paint.startX}" y1="${paint.startY}" x2="${paint.endX}" y2="${paint.endY}"`
      : `cx="${paint.centerX}" cy="${paint.centerY}" r="${paint.radius}"`
  const stops = paint.stops.map(formatStop).join('')
  return {
    definition: `<${tagName} id="${id}" gradientUnits="userSpaceOnUse" ${geometry}>${stops}</${tagName}>`,
    value: `url(#${id})`,
  }
}

function formatShape(shape: Shape, index: number): string {
  const fill = formatPaint(shape.fill, `fill${index}`)
  const stroke = formatPaint(shape.stroke, `stroke${index}`)
  return `${fill.definition}${stroke.definition}<path d="${shape.path}" fill="${fill.value}" stroke="${stroke.value}" stroke-width="${shape.strokeWidth ?? 0}"/>`
}

/** Returns an `svg` element that fills its viewport. */
export function formatSvg({ viewBoxSize, shapes }: Drawing): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" stroke-linecap="round" stroke-linejoin="round">${shapes.map(formatShape).join('')}</svg>`
}
