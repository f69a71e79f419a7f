#pragma once

// Compiles miniaudio's decoders into the including source file, with internal linkage:
// react-native-audio-api exports the same symbols.
#define MA_API static
#define MA_DR_MP3_FLOAT_OUTPUT
#define MA_NO_DEVICE_IO
#define MA_NO_ENCODING
#define MA_NO_ENGINE
#define MA_NO_GENERATION
#define MA_NO_NODE_GRAPH
#define MA_NO_RESOURCE_MANAGER
#define MA_NO_THREADING
#define MINIAUDIO_IMPLEMENTATION
#include <audioapi/libs/miniaudio/miniaudio.h>
