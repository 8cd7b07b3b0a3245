# Builds the Node binding from the engine sources that whisper.rn compiles for the phone.
# compileBinding.ts runs it in the output directory and sets ENGINE, BINDING, ADDON_API and NODE_API.

VPATH = $(ENGINE) $(BINDING)

ENGINE_SOURCES = $(subst $(ENGINE)/,,$(wildcard $(addprefix $(ENGINE)/, \
  gg*.c gg*.cpp ggml-cpu/*.c ggml-cpu/*.cpp ggml-cpu/amx/*.cpp))) \
  ggml-cpu/arch/x86/quants.c ggml-cpu/arch/x86/repack.cpp whisper.cpp parakeet.cpp
BINDING_SOURCES = src/addons.cc src/common.cpp src/WhisperContext.cpp src/ParakeetContext.cpp \
  whisper.cpp/examples/common-whisper.cpp

ENGINE_OBJECTS = $(ENGINE_SOURCES:%=objects/%.o)
BINDING_OBJECTS = $(BINDING_SOURCES:%=objects/%.o)

FLAGS = -fPIC -pthread -w -DNDEBUG -D_GNU_SOURCE -I$(ENGINE) -I$(ENGINE)/ggml-cpu

$(ENGINE_OBJECTS): FLAGS += -O3 -fvisibility=hidden -mavx2 -mfma -mf16c \
  -DWSP_GGML_USE_CPU -DWSP_GGML_USE_CPU_REPACK

# whisper.rn prefixes the ggml symbols that the binding refers to.
$(BINDING_OBJECTS): FLAGS += -DNAPI_VERSION=6 -DNAPI_CPP_EXCEPTIONS -DNO_GPU_SUPPORT \
  -I$(ADDON_API) -I$(NODE_API) -I$(BINDING)/whisper.cpp/examples \
  -Dggml_log_level=wsp_ggml_log_level \
  $(foreach level,DEBUG INFO WARN ERROR,-DGGML_LOG_LEVEL_$(level)=WSP_GGML_LOG_LEVEL_$(level))

# The rename keeps another process from loading a half-written file.
index.node: $(ENGINE_OBJECTS) $(BINDING_OBJECTS)
	g++ -shared -pthread $^ -o $@.partial
	mv $@.partial $@

objects/%.c.o: %.c
	mkdir -p $(@D)
	gcc -std=c11 $(FLAGS) -c $< -o $@

objects/%.o: %
	mkdir -p $(@D)
	g++ -std=c++17 $(FLAGS) -c $< -o $@
