add_library(giusto_io STATIC InputFile.cpp OutputFile.cpp PcmFileReader.cpp PcmFileWriter.cpp)
target_compile_features(giusto_io PUBLIC cxx_std_20)
target_include_directories(giusto_io PUBLIC ${CMAKE_CURRENT_SOURCE_DIR}/..)
# Eight channels of PCM exceed 2 GiB, the default limit of off_t on 32-bit Android.
target_compile_definitions(giusto_io PRIVATE _FILE_OFFSET_BITS=64)
set_target_properties(giusto_io PROPERTIES POSITION_INDEPENDENT_CODE ON)
