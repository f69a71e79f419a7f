add_library(giusto_analysis STATIC ChromaExtractor.cpp)
target_include_directories(giusto_analysis PUBLIC ..)

# pffft is compiled into the stage.
get_directory_property(pffft_include_directory
  DIRECTORY ../stage DEFINITION GIUSTO_STRETCH_SOURCE_DIRECTORY)
target_include_directories(giusto_analysis SYSTEM PRIVATE ${pffft_include_directory})
target_link_libraries(giusto_analysis PRIVATE giusto_stage)
