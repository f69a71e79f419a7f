#pragma once

#include "transcoder/decoding/AudioSource.h"

namespace giusto {

std::unique_ptr<AudioSource> openSource(const InputFile& file, const FlacTrack& track,
                                        JobControl& control);
std::unique_ptr<AudioSource> openSource(const InputFile& file, const AdpcmTrack& track,
                                        JobControl& control);

}  // namespace giusto
