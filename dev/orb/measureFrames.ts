// Runs inside QuickJS; benchmark.ts bundles and starts it.
import { ORB_STYLES } from '@orbquill/contracts/appearance'
import { drawOrb, ORB_COLORS } from '@orbquill/orb'
import type { OrbStyle } from '@orbquill/orb'
import { computePercentile, roundValue } from '../benchmark/statistics'

/** One minute of animation. */
const FRAME_COUNT = 1800
const FRAME_INTERVAL_MS = 1000 / 30

function measureStyle(style: OrbStyle): Record<string, number> {
  const geometryDurationsMs: number[] = []
  const jsonDurationsMs: number[] = []
  let maxJsonBytes = 0
  const epochMs = Date.now()
  for (let index = 0; index < FRAME_COUNT; index++) {
    const startMs = performance.now()
    const drawing = drawOrb({
      style,
      colorHex: ORB_COLORS[index % ORB_COLORS.length],
      level: Math.abs(Math.sin(index / 10)),
      timeMs: epochMs + index * FRAME_INTERVAL_MS,
    })
    const drawnMs = performance.now()
    maxJsonBytes = Math.max(maxJsonBytes, JSON.stringify(drawing).length)
    jsonDurationsMs.push(performance.now() - drawnMs)
    geometryDurationsMs.push(drawnMs - startMs)
  }
  return {
    geometryMedianMs: roundValue(
      computePercentile(geometryDurationsMs, 0.5),
      2
    ),
    geometryP95Ms: roundValue(computePercentile(geometryDurationsMs, 0.95), 2),
    jsonMedianMs: roundValue(computePercentile(jsonDurationsMs, 0.5), 2),
    maxJsonBytes,
  }
}

console.log(
  JSON.stringify(
    Object.fromEntries(ORB_STYLES.map((style) => [style, measureStyle(style)]))
  )
)
