#pragma once

#include <algorithm>
#include <bit>
#include <cmath>
#include <cstdint>
#include <span>

namespace giusto {

// The largest absolute value of finite `samples`; 0 when there is none.
inline float measurePeak(std::span<const float> samples) {
  // Non-negative floats order like their bits, and compilers vectorize only the integer maximum.
  int32_t peakBits = 0;
  for (const float sample : samples) {
    peakBits = std::max(peakBits, std::bit_cast<int32_t>(std::abs(sample)));
  }
  return std::bit_cast<float>(peakBits);
}

}  // namespace giusto
