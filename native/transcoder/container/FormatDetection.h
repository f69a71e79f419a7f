#pragma once

#include "common/JobControl.h"
#include "io/InputFile.h"
#include "transcoder/container/AudioTrack.h"

namespace giusto {

// Detects the format from the content. FFmpeg's own probing is not used: its result depends on
// which demuxers are built in, and so differs between a desktop and the phone.
AudioTrack findAudioTrack(const InputFile& file, JobControl& control);

}  // namespace giusto
