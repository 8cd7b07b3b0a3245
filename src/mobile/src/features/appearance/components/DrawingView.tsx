import type { Drawing, Paint } from '@orbquill/orb'
import { memo, useId } from 'react'
import type { ReactElement } from 'react'
import Svg, { Defs, Path } from 'react-native-svg'
import { renderGradient } from './renderGradient'

interface DrawingViewProps {
  drawing: Drawing
  /** Width and height in points. */
  size: number
}

function formatPaint(paint: Paint | undefined, gradientId: string): string {
  if (paint === undefined) return 'none'
  return paint.type === 'solid' ? paint.color : `url(#${gradientId})`
}

export const DrawingView = memo(function DrawingView({
  drawing,
  size,
}: DrawingViewProps): ReactElement {
  const instanceId = useId()
  const getFillId = (index: number): string => `${instanceId}fill${index}`
  const getStrokeId = (index: number): string => `${instanceId}stroke${index}`
  const { shapes, viewBoxSize } = drawing

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      pointerEvents="none"
    >
      <Defs>
        {shapes.flatMap((shape, index) => [
          renderGradient(shape.fill, getFillId(index)),
          renderGradient(shape.stroke, getStrokeId(index)),
        ])}
      </Defs>
      {shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.path}
          fill={formatPaint(shape.fill, getFillId(index))}
          stroke={formatPaint(shape.stroke, getStrokeId(index))}
          strokeWidth={shape.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  )
})
