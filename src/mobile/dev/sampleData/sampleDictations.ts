import type { Dictation } from '@/features/dictation/dictationSchema'

export interface SampleDictation extends Partial<
  Pick<Dictation, 'sourceApp' | 'language'>
> {
  ageHours: number
  text: string
}

export const SAMPLE_DICTATIONS: SampleDictation[] = [
  {
    ageHours: 0.2,
    text: 'Running ten minutes late, start without me.',
    sourceApp: 'Messages',
  },
  { ageHours: 1.4, text: 'Oat milk, lemons and coffee filters.' },
  {
    ageHours: 2.7,
    text: 'Can we move Thursday’s review to ten? I’d like to see the new drawings first.',
    sourceApp: 'Mail',
  },
  {
    ageHours: 22.3,
    text: 'Pick up the bikes at nine and meet everyone at the station.',
    sourceApp: 'Messages',
  },
  {
    ageHours: 23.1,
    text: 'Bring the spare pump and two locks.',
    sourceApp: 'Messages',
  },
  {
    ageHours: 24.6,
    text: 'The printer can do 500 copies by the 12th, with 15% off if we confirm this week.',
    sourceApp: 'Mail',
  },
  {
    ageHours: 25.8,
    text: 'On se retrouve au café près de l’école à midi ?',
    sourceApp: 'Messages',
    language: 'fr',
  },
  {
    ageHours: 27.2,
    text: 'Idea for the launch email: open with the photo of the workshop, then three short lines about why we started.',
    sourceApp: 'Notes',
  },
  {
    ageHours: 47.5,
    text: 'The kitchen tap is dripping again, and the hallway radiator stays cold. Could someone come by on Friday morning?',
    sourceApp: 'Mail',
  },
  {
    ageHours: 49.9,
    text: 'Happy birthday! Dinner is on me next week.',
    sourceApp: 'Messages',
  },
  {
    ageHours: 50.7,
    text: 'Ask the dentist about moving the appointment to March.',
  },
  {
    ageHours: 97.3,
    text: 'Lentil soup: one onion, two carrots, a cup of red lentils and a spoon of cumin. Simmer for twenty minutes and finish with lemon.',
    sourceApp: 'Notes',
  },
  {
    ageHours: 143.2,
    text: '我们明天下午三点在北京南站见。',
    sourceApp: 'Messages',
    language: 'zh',
  },
  {
    ageHours: 145.6,
    text: 'Thanks for the quote. The budget works for us, so please go ahead with the recycled paper.',
    sourceApp: 'Mail',
  },
  { ageHours: 146.4, text: 'The car is on level three, row F.' },
  {
    ageHours: 217.8,
    text: '来週、東京で打ち合わせをしましょう。',
    sourceApp: 'Mail',
    language: 'ja',
  },
  {
    ageHours: 264.9,
    text: 'Return the library books and renew the travel card.',
  },
  {
    ageHours: 336.3,
    text: 'Walked the river path before work. Cold, bright and almost empty. I should do this more often.',
    sourceApp: 'Notes',
  },
  {
    ageHours: 338.1,
    text: 'Landed. I’ll take the train and be home by eight.',
    sourceApp: 'Messages',
  },
  {
    ageHours: 457.4,
    text: 'Der Schlüssel liegt beim Nachbarn in der Gartenstraße.',
    sourceApp: 'Messages',
    language: 'de',
  },
  {
    ageHours: 553.7,
    text: 'Budget notes: rent is fixed until June, insurance goes up in April, and the website renewal can wait.',
    sourceApp: 'Notes',
  },
  { ageHours: 697.2, text: 'The shelf can be at most 82 centimeters wide.' },
  {
    ageHours: 842.5,
    text: 'Please send the signed contract to the studio, not to my home address.',
    sourceApp: 'Mail',
  },
]
