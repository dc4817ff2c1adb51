// Lights a sphere with the Moon's albedo and terrain, both equirectangular maps centred on the near
// side. In view space x points right, y to the zenith and z to the observer. Lengths are in lunar
// radii and angles in radians, except that `radius` and `pixelSize` are in points.
export const MOON_SHADER_SOURCE = `
uniform shader albedoMap;
uniform shader elevationMap;
uniform float radius;
uniform float pixelSize;
uniform float3 sunDirection;
uniform float northPoleAngle;
uniform float2 libration;
uniform float exposure;
uniform float earthshine;

const float PI = 3.14159265;
const float3 SUNLIGHT_COLOR = float3(1.0, 0.985, 0.95);
const float3 EARTHSHINE_COLOR = float3(0.74, 0.83, 1.0);
const float3 LUMINANCE_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
const float SATURATION = 0.55;
const float LAMBERT_WEIGHT = 0.35;
const float GAMMA = 0.6;

// The elevation map spans 32.768 km. Its 7.6 km texels flatten slopes, which the factor restores.
const float ELEVATION_SCALE = 1.35 * 32.768 / 1737.4;
const float TERRAIN_STEP = 0.0045;
const int SHADOW_STEP_COUNT = 12;
const float PENUMBRA_WIDTH = 0.035;

// Toward the limb a pixel covers many texels, so the terrain fades out instead of aliasing.
const float TERRAIN_FADE_COS_EMISSION = 0.55;

float2 computeMapPosition(float3 normal) {
  float east = normal.x * cos(northPoleAngle) - normal.y * sin(northPoleAngle);
  float north = normal.x * sin(northPoleAngle) + normal.y * cos(northPoleAngle);
  float polar = north * cos(libration.y) + normal.z * sin(libration.y);
  float equatorial = normal.z * cos(libration.y) - north * sin(libration.y);
  float longitude = atan(east, equatorial) + libration.x;
  float latitude = asin(clamp(polar, -1.0, 1.0));
  return float2(0.5 + longitude / (2.0 * PI), 0.5 - latitude / PI);
}

float3 sampleAlbedo(float3 normal) {
  float3 color = albedoMap.eval(computeMapPosition(normal)).rgb;
  return mix(float3(dot(color, LUMINANCE_WEIGHTS)), color, SATURATION);
}

float sampleElevation(float3 position) {
  return ELEVATION_SCALE * elevationMap.eval(computeMapPosition(normalize(position))).r;
}

// The rise of the ground toward the Sun. The length of sunTangent is the sine of the incidence.
float computeSunwardSlope(float3 normal, float3 sunTangent) {
  float3 offset = TERRAIN_STEP * sunTangent;
  return (sampleElevation(normal + offset) - sampleElevation(normal - offset)) / (2.0 * TERRAIN_STEP);
}

// The altitude of the skyline toward the Sun. The surface curves away by half the distance.
float computeSkylineAltitude(float3 normal, float3 sunTangent) {
  float elevation = sampleElevation(normal);
  float altitude = -PENUMBRA_WIDTH;
  for (int index = 1; index <= SHADOW_STEP_COUNT; index++) {
    float range = TERRAIN_STEP * float(index);
    float rise = sampleElevation(normal + range * sunTangent) - elevation;
    altitude = max(altitude, rise / range - range / 2.0);
  }
  return altitude;
}

// Lunar-Lambert reflectance (McEwen 1991): the Lommel-Seeliger term keeps the limb bright.
float computeReflectance(float cosIncidence, float cosEmission) {
  float lommelSeeliger = 2.0 * cosIncidence / max(cosIncidence + cosEmission, 0.0001);
  return mix(lommelSeeliger, cosIncidence, LAMBERT_WEIGHT);
}

float computeSunlight(float3 normal) {
  float sinSunAltitude = dot(normal, sunDirection);
  if (sinSunAltitude < -PENUMBRA_WIDTH) return 0.0;

  float3 sunTangent = sunDirection - sinSunAltitude * normal;
  // At full moon every shadow hides behind the feature that casts it.
  float terrainWeight = smoothstep(0.0, TERRAIN_FADE_COS_EMISSION, normal.z)
    * saturate(2.0 * (1.0 - sunDirection.z));
  float cosIncidence = sinSunAltitude - terrainWeight * computeSunwardSlope(normal, sunTangent);
  float clearance = sinSunAltitude - terrainWeight * computeSkylineAltitude(normal, sunTangent);
  float penumbra = terrainWeight * PENUMBRA_WIDTH + 0.001;
  float litFraction = smoothstep(-penumbra, penumbra, clearance)
    * smoothstep(-PENUMBRA_WIDTH, 2.0 * penumbra, sinSunAltitude);
  return litFraction * pow(computeReflectance(saturate(cosIncidence), normal.z), GAMMA);
}

half4 main(float2 position) {
  float2 point = float2(position.x - radius, radius - position.y) / radius;
  float coverage = saturate((1.0 - length(point)) * radius / pixelSize);
  if (coverage == 0.0) return half4(0.0);

  float3 normal = float3(point, sqrt(saturate(1.0 - dot(point, point))));
  float3 sunlight = exposure * computeSunlight(normal) * SUNLIGHT_COLOR;
  float3 nightLight = earthshine * EARTHSHINE_COLOR;
  // Both lights are gamma-encoded, so they add in quadrature.
  float3 color = sampleAlbedo(normal) * sqrt(sunlight * sunlight + nightLight * nightLight);
  return half4(saturate(color) * coverage, coverage);
}
`
