#pragma once

#include "transcoder/container/Demuxer.h"
#include "transcoder/decoding/AudioSource.h"

namespace giusto {

std::unique_ptr<AudioSource> openSource(const InputFile& file, const DemuxedTrack& track,
                                        JobControl& control);

// The first packet that decodes, untrimmed by priming or an edit list; null when none does.
// Unlike the container's header, it has the true output format: HE-AAC doubles its declared rate.
BlockPtr decodeFirstPacket(const InputFile& file, const DemuxedTrack& track, JobControl& control);

}  // namespace giusto
