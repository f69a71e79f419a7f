#pragma once

#include <cstdint>

#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Parses the AIFF or AIFF-C file that starts at `formOffset`.
PcmTrack findAiffTrack(const InputFile& file, int64_t formOffset);

}  // namespace giusto
