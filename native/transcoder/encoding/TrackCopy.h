#pragma once

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "io/OutputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Writes a video's audio track as a file of its own that decodes to the same samples: compressed
// packets as an .m4a, and PCM, which FFmpeg 5.1 cannot put in MP4, as a float WAV.
void copyTrack(const InputFile& input, const DemuxedTrack& track, OutputFile& output,
               JobControl& control);

}  // namespace giusto
