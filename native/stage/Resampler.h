#pragma once

#include "stage/FrameReader.h"

namespace giusto {

// Consumes `ratio` input frames for each output frame, which multiplies speed and pitch by `ratio`.
std::unique_ptr<FrameReader> openResampler(const FrameReaderFactory& openInput, int channelCount,
                                           double ratio, int64_t startFrame);

}  // namespace giusto
