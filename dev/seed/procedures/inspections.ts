import type { ProcedureTemplate } from '@dev/seed/builders/procedures'

export const WALK_ROUND: ProcedureTemplate = {
  title: 'Weekly walk-round',
  prerequisites: {
    tools: ['Infrared thermometer', 'Torch'],
    parts: [],
    protectiveEquipment: ['Ear defenders']
  },
  steps: [
    {
      title: 'Read the discharge pressure',
      body: 'Read it with the pump running. A needle that swings means air in the suction line.',
      part: 'gauge',
      reading: { unit: 'bar', min: 3.5, max: 4.5 }
    },
    {
      title: 'Measure the bearing temperature',
      body: 'Aim at the housing beside the grease nipple, from a hand’s width away.',
      part: 'bearing',
      warning: 'caution',
      reading: { unit: '°C', min: 20, max: 70 }
    },
    {
      title: 'Look for leaks at the suction flange',
      body: 'Shine the torch underneath. White crust marks a slow leak.',
      part: 'suctionFlange',
      evidenceRequired: 'note'
    },
    {
      title: 'Check the fan cover is clear',
      body: 'Look only. Keep hands and rags away from the grille.',
      part: 'fanCover'
    }
  ]
}

export const ISOLATOR_TEST: ProcedureTemplate = {
  title: 'Test the isolator',
  prerequisites: {
    tools: ['Personal padlock', 'Two-pole voltage tester'],
    parts: [],
    protectiveEquipment: ['Insulating gloves', 'Face shield']
  },
  steps: [
    {
      title: 'Switch off and lock',
      body: 'Stop the pump, turn the isolator to OFF and fit your padlock.',
      part: 'isolator',
      warning: 'danger',
      evidenceRequired: 'photo'
    },
    {
      title: 'Prove the terminals dead',
      body: 'Prove your tester, test each phase to earth and to the others, then prove it again.',
      part: 'terminalBox',
      warning: 'danger',
      reading: { unit: 'V', min: 0, max: 0 },
      hasPhoto: true
    },
    {
      title: 'Close up and restart',
      body: 'Refit the lid, remove your padlock and listen to the motor as it starts.',
      part: 'motor'
    }
  ]
}

export const BOLT_CHECK: ProcedureTemplate = {
  title: 'Check the hold-down bolts',
  steps: [
    {
      title: 'Look at the paint marks',
      body: 'A broken mark means that the bolt has turned.',
      part: 'baseBolt',
      evidenceRequired: 'photo'
    },
    {
      title: 'Feel the motor for vibration',
      body: 'Compare it with the standby pump.',
      part: 'motor',
      evidenceRequired: 'note'
    }
  ]
}

/** Cannot be published until its step is placed. */
export const STRAINER_CLEANING: ProcedureTemplate = {
  title: 'Clean the suction strainer',
  steps: [{ title: 'Open the strainer cover', body: 'Loosen the wing nuts evenly.', part: null }]
}
