name: aotoji-ocr
channels:
  - conda-forge
dependencies:
  - python=3.12
  - numpy=2.5.4
  - onnx=1.21.0
  - onnxruntime=1.24.2
  - pillow=12.3.0
  - pytorch-cpu=2.10.0
