import { median, quantile } from 'd3-array';

export function printDurations(label, durationsMs) {
  const figures = `median ${median(durationsMs).toFixed(1)} ms, p95 ${quantile(durationsMs, 0.95).toFixed(1)} ms`;
  console.log(`${label}: ${figures} (${durationsMs.length} samples)`);
}
