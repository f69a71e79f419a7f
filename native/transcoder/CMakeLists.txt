file(GLOB_RECURSE GIUSTO_TRANSCODER_SOURCES CONFIGURE_DEPENDS *.cpp)
add_library(giusto_transcoder STATIC ${GIUSTO_TRANSCODER_SOURCES})

find_package(Threads REQUIRED)
target_link_libraries(giusto_transcoder PUBLIC giusto_io giusto_ffmpeg Threads::Threads)

# For miniaudio.h, which decoding/Miniaudio.h compiles privately.
target_include_directories(
  giusto_transcoder SYSTEM
  PRIVATE ${CMAKE_CURRENT_SOURCE_DIR}/../../node_modules/react-native-audio-api/common/cpp)

# miniaudio's FLAC and ADPCM predictors overflow on damaged input; this makes that well defined.
set_source_files_properties(decoding/MiniaudioSources.cpp PROPERTIES COMPILE_OPTIONS -fwrapv)
