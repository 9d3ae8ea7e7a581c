import type { ProcedureTemplate } from '@dev/seed/builders/procedures'

export const PUMP_SERVICE: ProcedureTemplate = {
  title: 'Quarterly pump service',
  prerequisites: {
    tools: ['Personal padlock', '19 mm socket and ratchet', 'Grease gun'],
    parts: ['Lithium grease, NLGI 2'],
    protectiveEquipment: ['Safety glasses', 'Cut-resistant gloves']
  },
  steps: [
    {
      title: 'Lock out the motor',
      body: 'Turn the isolator to OFF and fit your own padlock. Try the start button once.',
      part: 'isolator',
      warning: 'danger',
      evidenceRequired: 'photo'
    },
    {
      title: 'Close the discharge valve',
      body: 'Turn the red handwheel clockwise until it stops. Hand-tight is enough.',
      part: 'valve'
    },
    {
      title: 'Check the pressure is zero',
      body: 'Tap the gauge, then read it. If it shows more than 0.2 bar, stop and report it.',
      part: 'gauge',
      reading: { unit: 'bar', min: 0, max: 0.2 }
    },
    {
      title: 'Remove the coupling guard',
      body: 'Undo the four screws at its feet and lift the guard straight up.',
      part: 'couplingGuard'
    },
    {
      title: 'Loosen the casing bolts',
      body: 'Work in a cross pattern, a quarter turn at a time. Some water may run out.',
      part: 'casingBolts',
      warning: 'caution',
      evidenceRequired: 'photo',
      hasPhoto: true
    },
    {
      title: 'Grease the bearing',
      body: 'Two strokes, then wipe clean.',
      part: 'bearing'
    }
  ]
}
