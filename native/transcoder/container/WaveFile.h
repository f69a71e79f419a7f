#pragma once

#include <cstdint>

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Parses the RIFF, RIFX, RF64 or BW64 file that starts at `formOffset`.
AudioTrack findWaveTrack(const InputFile& file, int64_t formOffset, JobControl& control);

}  // namespace giusto
