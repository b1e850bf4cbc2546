import { describeRecoveries } from './describeRecoveries'

it('lists several notes in order of time', () => {
  const toast = describeRecoveries([
    { timeSec: 600, hasVoiceNote: false },
    { timeSec: 83, hasVoiceNote: true },
  ])

  expect(toast).toEqual({
    message: 'Recovered 2 notes, at 1:23, 10:00.',
    type: 'info',
  })
})

it('reports a recovered note and a failure together', () => {
  const toast = describeRecoveries([
    { failure: 'writeFailed' },
    { timeSec: 83, hasVoiceNote: true },
  ])

  expect(toast).toEqual({
    message: expect.stringMatching(/^Recovered .* 1:23 .* couldn’t be saved/),
    type: 'danger',
  })
})
