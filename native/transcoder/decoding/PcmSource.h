#pragma once

#include "transcoder/decoding/AudioSource.h"

namespace giusto {

std::unique_ptr<AudioSource> openSource(const InputFile& file, const PcmTrack& track,
                                        JobControl& control);

}  // namespace giusto
