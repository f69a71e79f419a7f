# audioApi.node: react-native-audio-api's portable C++, with include/ in place of its iOS driver.
cmake_minimum_required(VERSION 3.22)
project(audio_api_addon C CXX)

# The library is large and only moves samples here, so compile time matters more than speed.
set(CMAKE_C_FLAGS_RELEASE -O1)
set(CMAKE_CXX_FLAGS_RELEASE -O1)

add_subdirectory(../jsi jsi)

get_filename_component(LIBRARY_DIRECTORY
  ../../../node_modules/react-native-audio-api/common/cpp ABSOLUTE)
file(GLOB_RECURSE LIBRARY_SOURCES CONFIGURE_DEPENDS
  ${LIBRARY_DIRECTORY}/audioapi/*.c ${LIBRARY_DIRECTORY}/audioapi/*.cpp)

add_library(audio_api STATIC ${LIBRARY_SOURCES})
target_include_directories(audio_api SYSTEM PUBLIC include ${LIBRARY_DIRECTORY})
target_compile_definitions(audio_api PUBLIC
  MA_NO_LIBOPUS
  MA_NO_LIBVORBIS
  RN_AUDIO_API_ENABLE_WORKLETS=0
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1)
target_compile_options(audio_api PRIVATE -w "$<$<COMPILE_LANGUAGE:CXX>:SHELL:-include cstdint>")
target_link_libraries(audio_api PUBLIC giusto_react_native)
set_target_properties(audio_api PROPERTIES
  C_VISIBILITY_PRESET hidden
  CXX_VISIBILITY_PRESET hidden
  POSITION_INDEPENDENT_CODE ON
  UNITY_BUILD ON
  UNITY_BUILD_BATCH_SIZE 16)

# These sources define names that collide in a unity build.
list(FILTER LIBRARY_SOURCES INCLUDE REGEX "\\.c$|Miniaudio")
set_source_files_properties(${LIBRARY_SOURCES} PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

add_jsi_addon(audioApi addon.cpp IOSAudioPlayer.cpp)
target_link_libraries(audioApi PRIVATE audio_api)
