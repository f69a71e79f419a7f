#include "transcoder/container/Mp4File.h"

#include <algorithm>
#include <span>
#include <vector>

#include "common/JobError.h"
#include "transcoder/container/Mp4Protection.h"
#include "transcoder/decoding/DemuxedSource.h"

namespace giusto {
namespace {

// Cover art and chapter pictures are video streams too.
bool isMovingPicture(const AVStream* stream) {
  return stream->codecpar->codec_type == AVMEDIA_TYPE_VIDEO &&
         (stream->disposition & AV_DISPOSITION_ATTACHED_PIC) == 0 && stream->nb_frames != 1;
}

std::vector<DemuxedTrack> listAudioTracks(const InputFile& file, ByteRange range,
                                          JobControl& control) {
  DemuxedTrack track{.demuxerName = "mov", .ranges = {range}};
  const Demuxer demuxer(file, track, control);
  const std::span<AVStream* const> streams = demuxer.getStreams();
  track.hasVideo = std::any_of(streams.begin(), streams.end(), isMovingPicture);

  std::vector<DemuxedTrack> tracks;
  for (const AVStream* stream : streams) {
    if (stream->codecpar->codec_type != AVMEDIA_TYPE_AUDIO) continue;
    track.streamIndex = stream->index;
    tracks.push_back(track);
  }
  return tracks;
}

}  // namespace

DemuxedTrack findMp4Track(const InputFile& file, ByteRange range, JobControl& control) {
  if (hasProtectedSampleEntry(file, range)) {
    throw JobError(error_code::kProtectedFile, file.getPath() + " has an encrypted sample entry");
  }
  const std::vector<DemuxedTrack> tracks = listAudioTracks(file, range, control);
  if (tracks.empty()) {
    throw JobError(error_code::kNoAudioTrack, file.getPath() + " has no audio stream");
  }
  for (const DemuxedTrack& track : tracks) {
    if (decodeFirstPacket(file, track, control)) return track;
  }
  throw JobError(error_code::kUnsupportedFormat,
                 "No audio stream of " + file.getPath() + " can be decoded");
}

}  // namespace giusto
