#pragma once

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Finds the MP3 or ADTS frames in `range`, leaving out tags and junk: FFmpeg would decode false
// frame headers in those bytes as noise. Throws `unsupported_format` when there is no such stream.
DemuxedTrack findMpegTrack(const InputFile& file, ByteRange range, JobControl& control);

}  // namespace giusto
