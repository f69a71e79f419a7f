# Compiles native/ as the phones do: clang, libc++ and the FFmpeg 8 headers. Nothing is linked.
cmake_minimum_required(VERSION 3.22)
project(giusto_strict_build C CXX)

add_library(giusto_ffmpeg INTERFACE)
target_include_directories(giusto_ffmpeg SYSTEM INTERFACE
  ../../../node_modules/react-native-audio-api/common/cpp/audioapi/external/include_ffmpeg)

add_compile_options($<$<COMPILE_LANGUAGE:CXX>:-stdlib=libc++>)
add_subdirectory(../jsi jsi EXCLUDE_FROM_ALL)

add_compile_options(-Wall -Wextra -Werror)
add_subdirectory(../../../native native)
