#include "transcoder/decoding/AudioSource.h"

#include "transcoder/decoding/DemuxedSource.h"
#include "transcoder/decoding/MiniaudioSources.h"
#include "transcoder/decoding/PcmSource.h"

namespace giusto {

std::unique_ptr<AudioSource> openAudioSource(const InputFile& file, const AudioTrack& track,
                                             JobControl& control) {
  return std::visit(
      [&](const auto& specificTrack) { return openSource(file, specificTrack, control); }, track);
}

}  // namespace giusto
