# The dependencies of native/ in Android's app build.

add_library(giusto_react_native INTERFACE)
target_link_libraries(giusto_react_native INTERFACE jsi reactnative react_codegen_GiustoSpec)
target_compile_reactnative_options(giusto_react_native INTERFACE)

# react-native-audio-api's downloadPrebuiltBinaries task puts FFmpeg into its jniLibs directory.
set(AUDIO_API_DIRECTORY ${CMAKE_CURRENT_LIST_DIR}/../node_modules/react-native-audio-api)
add_library(giusto_ffmpeg INTERFACE)
target_include_directories(giusto_ffmpeg SYSTEM INTERFACE
  ${AUDIO_API_DIRECTORY}/common/cpp/audioapi/external/include_ffmpeg)
foreach(name IN ITEMS avformat avcodec swresample avutil)
  target_link_libraries(giusto_ffmpeg INTERFACE
    ${AUDIO_API_DIRECTORY}/android/src/main/jniLibs/${ANDROID_ABI}/lib${name}.so)
endforeach()
