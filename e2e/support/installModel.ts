import type { Phone } from './openPhone'

/** Starts and ends on Home. */
export async function installModel(phone: Phone, modelName = 'Micro') {
  await phone.pressButton('Get a model')
  await phone.pressButton(`Download ${modelName}`)
  await phone.pressButton('Continue')
}
