// Lights a sphere with the Moon's albedo, an equirectangular map centred on the near side. In view
// space x points right, y to the zenith and z to the observer. Lengths are in lunar radii and angles
// in radians, except that `radius` and `pixelSize` are in points.
export const MOON_SHADER_SOURCE = `
uniform shader albedoMap;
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

// The Sun's altitude at which the ground is fully lit. Below it, shadows soften the terminator.
const float PENUMBRA_WIDTH = 0.14;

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

// Lunar-Lambert reflectance (McEwen 1991): the Lommel-Seeliger term keeps the limb bright.
float computeReflectance(float cosIncidence, float cosEmission) {
  float lommelSeeliger = 2.0 * cosIncidence / max(cosIncidence + cosEmission, 0.0001);
  return mix(lommelSeeliger, cosIncidence, LAMBERT_WEIGHT);
}

float computeSunlight(float3 normal) {
  float cosIncidence = saturate(dot(normal, sunDirection));
  // The penumbra narrows toward the limb, where it would otherwise hide a thin crescent.
  float litFraction = smoothstep(0.0, PENUMBRA_WIDTH * normal.z + 0.001, cosIncidence);
  return litFraction * pow(computeReflectance(cosIncidence, normal.z), GAMMA);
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
