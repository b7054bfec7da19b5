/**
 * SkSL functions that every effect and generator may call. Centred coordinates
 * have their origin in the middle of the frame, in units of the frame height.
 */
export const SHADER_LIBRARY = `
const float TAU = 6.2831853;
// The width of an antialiased edge, in frame heights.
const float EDGE_WIDTH = 0.002;

float2 toCentered(float2 uv) {
  return (uv - 0.5) * float2(aspect, 1.0);
}

float2 toUv(float2 centered) {
  return centered / float2(aspect, 1.0) + 0.5;
}

// Reflects uv into 0..1, so a displaced sample never leaves the frame.
float2 reflectUv(float2 uv) {
  return 1.0 - abs(mod(uv, 2.0) - 1.0);
}

float2 getDirection(float turns) {
  return float2(cos(turns * TAU), sin(turns * TAU));
}

// The angle of a point in -0.5..0.5. The offset keeps atan defined at the origin.
float getTurns(float2 point) {
  return atan(point.y, point.x + 1e-7) / TAU;
}

// The rotation that takes the x axis to the unit vector axis.
float2 rotateToAxis(float2 point, float2 axis) {
  return point.x * axis + point.y * float2(-axis.y, axis.x);
}

float2 rotatePoint(float2 point, float turns) {
  return rotateToAxis(point, getDirection(turns));
}

float roundNearest(float value) {
  return floor(value + 0.5);
}

// A power of two divides the 64-beat period, so steps stay even across the wrap.
float snapToPowerOfTwo(float value) {
  return exp2(roundNearest(log2(value)));
}

// 1 where signedDistance is negative and 0 where it is positive.
float getCoverage(float signedDistance, float feather) {
  return 1.0 - smoothstep(-feather, feather, signedDistance);
}

// 0..1 for integer coordinates. It avoids sin, whose precision differs between GPUs.
float hashCell(float2 cell) {
  float2 seed = fract(cell * float2(0.7548777, 0.5698403) + 0.317);
  float product = dot(seed, seed.yx + float2(37.13, 21.71));
  return fract(product * (seed.x + seed.y + 11.37));
}

float getValueNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  return mix(
    mix(hashCell(cell), hashCell(cell + float2(1.0, 0.0)), weight.x),
    mix(hashCell(cell + float2(0.0, 1.0)), hashCell(cell + 1.0), weight.x),
    weight.y);
}

half getLuma(half3 rgb) {
  return dot(rgb, half3(0.2126, 0.7152, 0.0722));
}

half3 getStraightRgb(half4 color) {
  return color.rgb / max(color.a, 0.001);
}

half4 toPremultiplied(half3 rgb, half alpha) {
  return half4(saturate(rgb) * alpha, alpha);
}

// Takes one component from each sample, and an alpha that covers all three.
half4 combineComponents(half4 red, half4 green, half4 blue) {
  return half4(red.r, green.g, blue.b, max(red.a, max(green.a, blue.a)));
}

// A fully saturated colour. 0 is red, 1/3 green and 2/3 blue.
half3 getHueColor(float turns) {
  float3 hueDistance = abs(fract(turns + float3(3.0, 2.0, 1.0) / 3.0) * 6.0 - 3.0);
  return half3(smoothstep(1.0, 2.0, hueDistance));
}

// Black at level 0 and near white at 1. The hue moves by spreadTurns in between.
half3 getGlowColor(float level, float hueTurns, float spreadTurns) {
  float brightness = saturate(level);
  float squared = brightness * brightness;
  half3 color = getHueColor(hueTurns + spreadTurns * brightness);
  return mix(color * smoothstep(0.0, 0.6, brightness), half3(1.0), 0.75 * squared * squared * squared);
}

// Rotates rgb about the grey axis.
half3 rotateHue(half3 rgb, float turns) {
  float2 rotation = getDirection(turns);
  half3 grey = half3((rgb.r + rgb.g + rgb.b) / 3.0);
  return grey + (rgb - grey) * rotation.x + (rgb.brg - rgb.gbr) * 0.57735 * rotation.y;
}

// Fades a previous frame. The subtraction clears what 8-bit rounding would keep for ever.
half4 fadeHistory(half4 color, float elapsedSec, float halfLifeSec) {
  return max(color * exp2(-elapsedSec / halfLifeSec) - 0.003, 0.0);
}
`;
