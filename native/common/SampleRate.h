#pragma once

namespace giusto {

// SAMPLE_RATE_HZ of src/core/pcm.ts.
inline constexpr double kSampleRateHz = 44100;

}  // namespace giusto
