export type NoteSection =
  'keyPoints' | 'decisions' | 'actionItems' | 'openQuestions'

export interface SampleMeeting {
  title: string
  ageHours: number
  durationMin: number
  summary: string
  /** The transcript's sentences, each with the section that lists it, if any. */
  sentences: [text: string, section?: NoteSection][]
}

export const SAMPLE_MEETINGS: SampleMeeting[] = [
  {
    title: 'Launch planning',
    ageHours: 26.5,
    durationMin: 42,
    summary:
      'The launch moves to 3 March so that the catalog can be printed on recycled paper. The photos and the launch email come next.',
    sentences: [
      ['Thanks for coming, let’s start with the catalog.'],
      ['The samples arrived, and the recycled paper looks best.', 'keyPoints'],
      ['It adds two weeks at the printer.', 'keyPoints'],
      ['We agreed to move the launch to 3 March.', 'decisions'],
      [
        'Ana will send the revised quote to the printer by Friday.',
        'actionItems',
      ],
      ['I’ll book the photographer for the week of the 18th.', 'actionItems'],
      [
        'Quan will draft the launch email and share it on Monday.',
        'actionItems',
      ],
      ['Do we need a French version for the first print run?', 'openQuestions'],
    ],
  },
  {
    title: 'Website review',
    ageHours: 171.3,
    durationMin: 25,
    summary:
      'Most visitors who leave do so at the delivery step, so checkout becomes a single page.',
    sentences: [
      ['I went through last month’s orders.'],
      ['A third of visitors leave at the delivery step.', 'keyPoints'],
      ['We decided to put checkout on a single page.', 'decisions'],
      ['Maya will have a prototype by Wednesday.', 'actionItems'],
      ['Can we offer collection from the studio?', 'openQuestions'],
    ],
  },
  {
    title: 'Quarterly budget',
    ageHours: 506.8,
    durationMin: 68,
    summary:
      'Sales are ahead of plan, but shipping costs more than expected. The second kiln waits until summer.',
    sentences: [
      ['Sales are 8% ahead of plan.', 'keyPoints'],
      ['Shipping cost almost twice what we expected.', 'keyPoints'],
      ['That is mostly the oversized boxes.'],
      ['We agreed to wait until summer for the second kiln.', 'decisions'],
      [
        'Tom will compare three couriers before the next meeting.',
        'actionItems',
      ],
    ],
  },
]
