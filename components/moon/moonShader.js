// Lights a sphere that wears an equirectangular map of the Moon. In view space x points right,
// y to the zenith and z to the observer, and the disc has radius 1.
export const MOON_SHADER_SOURCE = `
uniform shader albedoMap;
uniform float2 mapSize;
uniform float radius;
uniform float pixelSize;
uniform float3 sunDirection;
uniform float northPoleAngle;
uniform float2 libration;
uniform float earthshine;

const float PI = 3.14159265;
const float3 SUNLIGHT_COLOR = float3(1.0, 0.975, 0.93);
const float3 EARTHSHINE_COLOR = float3(0.66, 0.78, 1.0);
const float EXPOSURE = 1.3;
const float LAMBERT_WEIGHT = 0.3;
const float TERMINATOR_WIDTH = 0.05;

float2 computeMapPosition(float3 normal) {
  float east = normal.x * cos(northPoleAngle) - normal.y * sin(northPoleAngle);
  float north = normal.x * sin(northPoleAngle) + normal.y * cos(northPoleAngle);
  float polar = north * cos(libration.y) + normal.z * sin(libration.y);
  float equatorial = normal.z * cos(libration.y) - north * sin(libration.y);
  float longitude = atan(east, equatorial) + libration.x;
  float latitude = asin(clamp(polar, -1.0, 1.0));
  return mapSize * float2(0.5 + longitude / (2.0 * PI), 0.5 - latitude / PI);
}

// Lunar-Lambert reflectance (McEwen 1991): the Lommel-Seeliger term keeps the limb bright.
float computeReflectance(float cosIncidence, float cosEmission) {
  float lommelSeeliger = 2.0 * cosIncidence / (cosIncidence + cosEmission + 0.0001);
  return mix(lommelSeeliger, cosIncidence, LAMBERT_WEIGHT);
}

half4 main(float2 position) {
  float2 point = float2(position.x - radius, radius - position.y) / radius;
  float coverage = saturate((1.0 - length(point)) * radius / pixelSize);
  float3 normal = float3(point, sqrt(saturate(1.0 - dot(point, point))));
  float3 albedo = albedoMap.eval(computeMapPosition(normal)).rgb;

  float cosIncidence = saturate(dot(normal, sunDirection));
  float terminator = smoothstep(0.0, TERMINATOR_WIDTH, cosIncidence);
  float sunlight = EXPOSURE * terminator * sqrt(computeReflectance(cosIncidence, normal.z));
  float3 color = albedo * max(sunlight * SUNLIGHT_COLOR, earthshine * EARTHSHINE_COLOR);
  return half4(saturate(color) * coverage, coverage);
}
`
