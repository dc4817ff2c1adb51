export default {
  moon: 'Moon',
  sun: 'Sun',
  now: 'Now',
  logThis: 'Log this',
  capture: 'Capture',
  sunWarning: 'The Sun is up. Never point binoculars or a telescope near it.',
  cameraFailed: 'The camera could not start. Close any other app that is using it.',
  description: {
    moon: 'Sky view. The Moon is at altitude {{altitude}}, azimuth {{azimuth}}.',
    planet: '{{planet}} is {{separation}} from the Moon.',
  },
  feedback: {
    waiting: 'Finding your direction…',
    aligned: 'Aligned',
    close: 'Close',
    onTarget: 'The Moon is inside the ring',
    onPreviewTarget: 'The Moon at {{time}}',
    belowHorizon: 'The Moon is below the horizon',
    commands: { left: 'Turn left', right: 'Turn right', up: 'Tilt up', down: 'Tilt down' },
    steps: {
      left: '{{angle}} left',
      right: '{{angle}} right',
      up: '{{angle}} up',
      down: '{{angle}} down',
    },
  },
  time: {
    slider: 'Time shown',
    live: 'Live',
    preview: 'Preview',
    previewOfEvent: 'Preview · {{event}}',
    event: '{{event}} {{time}}',
    moonPosition: 'Moon altitude {{altitude}}, azimuth {{azimuth}}',
  },
  compass: {
    title: 'Motion unavailable',
    hint: 'Use an ordinary compass.',
    moon: 'Moon {{bearing}}',
    magneticBearing: 'By compass',
    trueBearing: 'True bearing',
    altitude: 'Altitude',
    description:
      'Compass dial. The Moon is at {{bearing}} on a magnetic compass, at altitude {{altitude}}.',
  },
  tuning: {
    title: 'Tuning',
    save: 'Save tuning',
    reset: 'Reset',
    azOffsetDeg: 'Azimuth offset',
    pitchOffsetDeg: 'Pitch offset',
    fovDeg: 'Field of view',
    camera: 'Camera',
    cameraDenied: 'Camera access is off for Moonrim.',
  },
  calibration: {
    title: 'Calibrate',
    instructions: 'Centre the crosshair on the real Sun or Moon in the camera picture, then tap.',
    sunWarning: 'Watch the screen only, never the Sun itself.',
    targets: { sun: 'It’s on the Sun', moon: 'It’s on the Moon' },
    needsCamera: 'Calibration needs the camera picture.',
    noTarget:
      'Calibration needs the Sun or the Moon above the horizon, and not overhead. Try again later.',
    done: 'Calibrated. Save the tuning to keep it.',
    outOfRange: {
      azOffsetDeg:
        'Not calibrated: the compass is {{error}} off, and the limit is {{limit}}. Check your location, move away from metal and magnets, and try again.',
      pitchOffsetDeg:
        'Not calibrated: the tilt is {{error}} off, and the limit is {{limit}}. Check your location and the phone’s clock, and try again.',
    },
  },
}
