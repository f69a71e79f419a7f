# Connects the stage to files and threads.
find_package(Threads REQUIRED)

add_library(giusto_renderer STATIC
  FileRenderer.cpp
  RenderInput.cpp
  StreamRenderer.cpp
  ThreadedReader.cpp)
target_link_libraries(giusto_renderer PUBLIC giusto_stage PRIVATE giusto_io Threads::Threads)
