#pragma once

#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Whether a track's sample entry declares DRM. FFmpeg reports such an entry as its inner codec,
// and a protected track can begin with seconds of clear audio.
bool hasProtectedSampleEntry(const InputFile& file, ByteRange range);

}  // namespace giusto
