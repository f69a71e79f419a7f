# giusto_ffmpeg for a host: the system's FFmpeg.
find_package(PkgConfig REQUIRED)
pkg_check_modules(FFMPEG REQUIRED IMPORTED_TARGET GLOBAL
  libavformat libavcodec libswresample libavutil)
add_library(giusto_ffmpeg INTERFACE)
target_link_libraries(giusto_ffmpeg INTERFACE PkgConfig::FFMPEG)
