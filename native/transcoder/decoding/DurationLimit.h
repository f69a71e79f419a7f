#pragma once

#include <cstdint>

#include "transcoder/decoding/AudioSource.h"

namespace giusto {

// Throws `duration_limit_exceeded` when `frameCount` frames last longer than `maxDurationMs`.
void checkFrameCount(int64_t frameCount, int sampleRate, double maxDurationMs);

// Refuses a long track, decoding it only when the estimate is missing or close to the limit.
// A track whose header understates its duration passes here, and is refused while it is decoded.
void checkTrackDuration(const InputFile& file, const AudioTrack& track, double maxDurationMs,
                        JobControl& control);

}  // namespace giusto
