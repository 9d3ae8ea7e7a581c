import type { ProcedureTemplate } from '@dev/seed/builders/procedures'

export const SEAL_REPLACEMENT: ProcedureTemplate = {
  title: 'Replace the shaft seal',
  prerequisites: {
    tools: ['Personal padlock', '19 mm socket and ratchet', 'Torque wrench', 'Drain tray'],
    parts: ['Mechanical seal, 32 mm', 'Casing gasket'],
    protectiveEquipment: ['Safety glasses', 'Cut-resistant gloves', 'Safety boots']
  },
  steps: [
    {
      title: 'Lock out the motor',
      body: 'Turn the isolator to OFF, fit your own padlock and keep the key. Try the start button.',
      part: 'isolator',
      warning: 'danger',
      evidenceRequired: 'photo'
    },
    {
      title: 'Close both valves',
      body: 'Close the discharge handwheel first, then the suction valve below the floor plate.',
      part: 'valve'
    },
    {
      title: 'Drain the casing',
      body: 'Put the tray under the plug and open it slowly. The water may be hot.',
      part: 'drainPlug',
      warning: 'caution'
    },
    {
      title: 'Confirm there is no pressure',
      body: 'Do not open the casing while the gauge shows any pressure.',
      part: 'gauge',
      warning: 'danger',
      reading: { unit: 'bar', min: 0, max: 0.1 }
    },
    {
      title: 'Remove the guard and the coupling spacer',
      body: 'Mark both coupling halves, so that they go back in the same position.',
      part: 'couplingGuard'
    },
    {
      title: 'Withdraw the rotating assembly',
      body: 'Undo the casing bolts in a cross pattern. Support the bearing housing as you pull it back.',
      part: 'casingBolts',
      warning: 'caution',
      hasPhoto: true
    },
    {
      title: 'Inspect the shaft and fit the new seal',
      body: 'Note any scoring on the shaft. Wet the seal with clean water, and never touch its faces.',
      part: 'bearing',
      evidenceRequired: 'note'
    },
    {
      title: 'Close the casing',
      body: 'Use a new gasket. Tighten in a cross pattern, in three passes, and record the final torque.',
      part: 'casingBolts',
      evidenceRequired: 'photo',
      reading: { unit: 'N·m', min: 55, max: 65 }
    },
    {
      title: 'Refit the spacer and the guard',
      body: 'Turn the shaft by hand before the guard goes on. It must turn freely.',
      part: 'couplingGuard',
      evidenceRequired: 'photo'
    },
    {
      title: 'Refill, then remove your padlock',
      body: 'Close the drain, open both valves and watch the seal for two minutes before you unlock.',
      part: 'isolator'
    }
  ]
}
