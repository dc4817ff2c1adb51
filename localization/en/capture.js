export default {
  description: 'Sky capture with the Moon at altitude {{altitude}}, azimuth {{azimuth}}',
  missing: 'This picture is no longer on the phone',
}
