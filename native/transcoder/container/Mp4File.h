#pragma once

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Selects the first audio track of an MP4 or QuickTime file that decodes.
// Throws `protected_file`, `no_audio_track` or `unsupported_format`.
DemuxedTrack findMp4Track(const InputFile& file, ByteRange range, JobControl& control);

}  // namespace giusto
