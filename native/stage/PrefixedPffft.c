#include "stage/PffftPrefix.h"
// The prefix header must precede the library's source.
#include <audioapi/libs/pffft/pffft.c>
