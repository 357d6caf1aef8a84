/** `tip` is a check that may avoid a visit. `safetyAdvice` is shown for an emergency, and always for gas. */
export const REPAIR_CATEGORIES = {
  plumbing: {
    label: 'Plumbing',
    icon: 'water-outline',
    example: 'The pipe under the kitchen sink has been dripping since Monday.',
    tip: 'For a leak, turn off the stop tap. It’s usually under the kitchen sink.',
    safetyAdvice: [
      'Turn off the water at the stop tap, usually under the kitchen sink.',
      'Don’t touch wet switches or sockets. Turn off the electricity at the fuse box only if it’s dry.',
      'Keep out from under a bulging ceiling.',
    ],
  },
  heating: {
    label: 'Heating',
    icon: 'thermometer-outline',
    example: 'No hot water since last night. The boiler shows F22.',
    tip: 'Check the thermostat, the timer and any credit on the meter. Add a photo of the boiler’s display.',
    safetyAdvice: [
      'If you smell gas or feel dizzy or sick, go outside and call 0800 111 999.',
      'Never use an oven or an outdoor heater to warm a room.',
      'Tell us if anyone in the home is very young, elderly or unwell.',
    ],
  },
  gas: {
    label: 'Gas',
    icon: 'flame-outline',
    example: 'One ring on the hob won’t light.',
    safetyAdvice: [
      'If you smell gas or a carbon monoxide alarm sounds, open the doors and windows.',
      'Don’t smoke, light a flame, or turn any switch on or off.',
      'Turn off the gas at the meter, unless it’s in a cellar.',
      'Go outside and call the gas emergency line. In Northern Ireland, call 0800 002 001.',
    ],
  },
  electrical: {
    label: 'Electrics',
    icon: 'flash-outline',
    example: 'None of the sockets in the living room work.',
    tip: 'Look for a tripped switch in the fuse box, and check whether your neighbours have power.',
    safetyAdvice: [
      'Don’t touch bare wires or anything that is wet, hot or sparking.',
      'Turn off the main switch at the fuse box if you can do so safely.',
      'For a power cut in your street, call 105 (England, Scotland and Wales).',
    ],
  },
  appliances: {
    label: 'Appliances',
    icon: 'tv-outline',
    example: 'The washing machine won’t drain.',
    tip: 'Add a photo of the label with the make and model, so the right part can be brought.',
    safetyAdvice: ['Stop using it, and switch it off at the wall if you can do so safely.'],
  },
  dampAndMould: {
    label: 'Damp and mould',
    icon: 'rainy-outline',
    example: 'Black mould keeps coming back around the bedroom window.',
    tip: 'Say how big the patch is, and whether anyone at home has asthma or is very young or elderly.',
    safetyAdvice: ['Sleep in another room if you can, and call 111 if anyone feels unwell.'],
  },
  doorsAndWindows: {
    label: 'Doors and windows',
    icon: 'key-outline',
    example: 'The back door is hard to lock.',
    tip: 'Say whether you can still lock up your home.',
    safetyAdvice: [
      'Keep away from broken glass.',
      'After a break-in, call the police on 101 and note the crime reference number.',
    ],
  },
  structure: {
    label: 'Roof and walls',
    icon: 'home-outline',
    example: 'Rain comes in above the landing.',
    tip: 'Take photos from the ground or from inside. Never climb up to look.',
    safetyAdvice: ['Keep everyone out of the room, and away from anything that could fall.'],
  },
  alarms: {
    label: 'Alarms',
    icon: 'notifications-outline',
    example: 'The smoke alarm on the landing doesn’t sound when I test it.',
    tip: 'A short beep every minute or so usually means the battery needs changing.',
    safetyAdvice: ['If a carbon monoxide alarm is sounding, go outside and call 0800 111 999.'],
  },
  pests: {
    label: 'Pests',
    icon: 'bug-outline',
    example: 'We’ve seen mice behind the fridge.',
    tip: 'Say what you’ve seen, where, and for how long.',
    safetyAdvice: ['Keep children and pets away, and don’t disturb a nest.'],
  },
  garden: {
    label: 'Outside',
    icon: 'leaf-outline',
    example: 'A fence panel blew down.',
    safetyAdvice: ['Keep away from fallen cables and anything that could fall.'],
  },
  other: {
    label: 'Something else',
    icon: 'construct-outline',
    example: 'What is wrong, where is it, and when did it start?',
    safetyAdvice: ['Keep everyone away from the problem, and don’t try to fix it yourself.'],
  },
};
