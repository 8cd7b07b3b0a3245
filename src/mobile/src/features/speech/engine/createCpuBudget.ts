import type { Device } from '@/services/Device'

/** iOS terminates a background app that uses 48 CPU-seconds in 60 s. */
const BUDGET_CPU_SECONDS = 40
const WINDOW_MS = 60_000

interface CpuReading {
  timeMs: number
  cpuSeconds: number
}

interface DecodeCost {
  endedAtMs: number
  cpuSeconds: number
  sampleCount: number
}

export interface CpuBudget {
  /** Whether decoding `sampleCount` samples now stays within `share` (0 to 1) of the budget. */
  hasCapacity(sampleCount: number, share: number): Promise<boolean>
  measureDecode<Result>(
    sampleCount: number,
    decode: () => Promise<Result>
  ): Promise<Result>
}

/** Whisper has a minimum cost, so a shorter segment is not assumed to be cheaper. */
function estimateCpuSeconds(cost: DecodeCost, sampleCount: number): number {
  return cost.cpuSeconds * Math.max(1, sampleCount / cost.sampleCount)
}

/** Tracks the CPU time of the whole process over a sliding window. */
export function createCpuBudget(
  device: Pick<Device, 'getProcessCpuSeconds'>
): CpuBudget {
  /** The readings inside the window, and the last one before it. */
  const readings: CpuReading[] = []
  let lastCost: DecodeCost | null = null

  async function takeReading(): Promise<CpuReading> {
    const cpuSeconds = await device.getProcessCpuSeconds()
    const reading = { timeMs: Date.now(), cpuSeconds }
    readings.push(reading)
    while (readings[1]?.timeMs <= reading.timeMs - WINDOW_MS) readings.shift()
    return reading
  }

  function interpolateCpuSeconds(windowStartMs: number): number {
    const [first, second] = readings
    if (first.timeMs >= windowStartMs) return first.cpuSeconds
    const fraction =
      (windowStartMs - first.timeMs) / (second.timeMs - first.timeMs)
    return first.cpuSeconds + fraction * (second.cpuSeconds - first.cpuSeconds)
  }

  return {
    async hasCapacity(sampleCount, share) {
      const { timeMs, cpuSeconds } = await takeReading()
      const windowStartMs = timeMs - WINDOW_MS
      // With no decode left in the window, waiting longer frees nothing.
      if (lastCost === null || lastCost.endedAtMs <= windowStartMs) return true

      const usedSeconds = cpuSeconds - interpolateCpuSeconds(windowStartMs)
      const expectedSeconds = estimateCpuSeconds(lastCost, sampleCount)
      return usedSeconds + expectedSeconds <= share * BUDGET_CPU_SECONDS
    },

    async measureDecode(sampleCount, decode) {
      const start = await takeReading()
      const result = await decode()
      const end = await takeReading()
      lastCost = {
        endedAtMs: end.timeMs,
        cpuSeconds: end.cpuSeconds - start.cpuSeconds,
        sampleCount,
      }
      return result
    },
  }
}
