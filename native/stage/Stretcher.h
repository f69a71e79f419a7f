#pragma once

#include "stage/FrameReader.h"
#include "stage/StretchPlan.h"

namespace giusto {

// Changes the timing of the input as the tables of `pass` describe, and keeps its pitch.
std::unique_ptr<FrameReader> openStretcher(const FrameReaderFactory& openInput, int channelCount,
                                           const StretchPass& pass, int64_t startFrame);

}  // namespace giusto
