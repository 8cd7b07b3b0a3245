export const sampleDataChannel = new BroadcastChannel('sampleData')
