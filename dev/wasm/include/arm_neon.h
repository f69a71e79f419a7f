// On WebAssembly, pffft selects its NEON path and expects Emscripten's header of this name, which
// the WASI toolchain lacks. These are the intrinsics that pffft uses, as clang vector operations.
#pragma once

typedef float float32x2_t __attribute__((vector_size(8)));
typedef float float32x4_t __attribute__((vector_size(16)));
typedef struct {
  float32x4_t val[2];
} float32x4x2_t;

static inline float32x4_t vdupq_n_f32(float value) {
  return (float32x4_t){value, value, value, value};
}
static inline float32x4_t vld1q_dup_f32(const float* value) { return vdupq_n_f32(*value); }

static inline float32x4_t vaddq_f32(float32x4_t a, float32x4_t b) { return a + b; }
static inline float32x4_t vsubq_f32(float32x4_t a, float32x4_t b) { return a - b; }
static inline float32x4_t vmulq_f32(float32x4_t a, float32x4_t b) { return a * b; }
static inline float32x4_t vmlaq_f32(float32x4_t sum, float32x4_t a, float32x4_t b) {
  return sum + a * b;
}

static inline float32x4x2_t vzipq_f32(float32x4_t a, float32x4_t b) {
  return (float32x4x2_t){
      {__builtin_shufflevector(a, b, 0, 4, 1, 5), __builtin_shufflevector(a, b, 2, 6, 3, 7)}};
}
static inline float32x4x2_t vuzpq_f32(float32x4_t a, float32x4_t b) {
  return (float32x4x2_t){
      {__builtin_shufflevector(a, b, 0, 2, 4, 6), __builtin_shufflevector(a, b, 1, 3, 5, 7)}};
}

static inline float32x2_t vget_low_f32(float32x4_t a) { return (float32x2_t){a[0], a[1]}; }
static inline float32x2_t vget_high_f32(float32x4_t a) { return (float32x2_t){a[2], a[3]}; }
static inline float32x4_t vcombine_f32(float32x2_t low, float32x2_t high) {
  return __builtin_shufflevector(low, high, 0, 1, 2, 3);
}
